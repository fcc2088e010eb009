import { ToolsScreen } from '../../components/ai';

export default [{ path: '/tools', title: 'tabs.tools', screen: ToolsScreen }];
