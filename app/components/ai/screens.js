export default [{ path: '/tools', title: 'tabs.tools', load: () => require('./ToolsScreen').ToolsScreen }];
