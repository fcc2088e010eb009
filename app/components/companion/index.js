export { NIGHT } from './art/fire';
export { Campfire, Companion } from './Companion';
export { Greeting } from './Greeting';
export { LiveCompanion, useCompanionReply } from './LiveCompanion';
export { MemorySwitch } from './MemorySwitch';
export { useCompanionName } from './useCompanionName';
