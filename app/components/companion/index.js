export { NIGHT } from './art/fire';
export { Campfire } from './Campfire';
export { Companion } from './Companion';
