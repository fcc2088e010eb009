export default [
  { path: '/plans', title: 'plans.title', search: 'plans', load: () => require('./PlansScreen').PlansScreen },
  { path: '/plans/new', title: 'plans.new', load: () => require('./PlanScreen').PlanScreen },
  { path: '/plans/:id', title: 'plans.edit', records: { id: 'plan' }, load: () => require('./PlanScreen').PlanScreen },
];
