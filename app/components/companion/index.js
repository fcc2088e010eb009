export { NIGHT } from './art/fire';
export { Campfire } from './Campfire';
export { Companion } from './Companion';
export { Greeting } from './Greeting';
export { useCompanionName } from './useCompanionName';
