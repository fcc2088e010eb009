export { NIGHT } from './art/fire';
export { Campfire } from './Campfire';
export { Companion } from './Companion';
export { Greeting } from './Greeting';
export { NameScreen } from './NameScreen';
export { useCompanionName } from './useCompanionName';
