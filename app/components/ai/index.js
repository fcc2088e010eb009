export { AiButton } from './AiButton';
export { AiFootnote } from './AiFootnote';
export { CancelSender } from './cancels';
export { ModelsBanner, useModels } from './ModelsBanner';
export { QuotaBanner } from './QuotaBanner';
export { useAiTask } from './useAiTask';
export { useQuota, useQuotaUpdate } from './useQuota';
export { useCloseReading } from './useCloseReading';
export { useIsFree } from './useIsFree';
