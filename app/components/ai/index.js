export { AiButton } from './AiButton';
export { AiFootnote } from './AiFootnote';
export { QuotaBanner } from './QuotaBanner';
export { ToolsScreen } from './ToolsScreen';
export { useAiTask } from './useAiTask';
export { useQuota, useQuotaUpdate } from './useQuota';
