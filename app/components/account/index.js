export { AccountSection, ProfileSection } from './AccountSection';
export { KeptRecordsOffer } from './KeptAccounts';
export { needingAccount } from './NeedsAccount';
