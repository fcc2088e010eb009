export { ActivePlans } from './ActivePlans';
export { PlanScreen } from './PlanScreen';
export { PlansScreen } from './PlansScreen';
