import { PlanScreen, PlansScreen } from '../../components/plans';

export default [
  { path: '/plans', title: 'plans.title', screen: PlansScreen },
  { path: '/plans/new', title: 'plans.new', screen: PlanScreen },
  { path: '/plans/:id', title: 'plans.edit', screen: PlanScreen },
];
