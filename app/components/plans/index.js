export { ActivePlans } from './ActivePlans';
