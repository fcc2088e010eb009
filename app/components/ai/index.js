export { AiButton } from './AiButton';
export { AiFootnote } from './AiFootnote';
export { QuotaBanner } from './QuotaBanner';
export { useAiTask } from './useAiTask';
export { useQuota, useQuotaUpdate } from './useQuota';
