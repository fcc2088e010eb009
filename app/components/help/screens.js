export default [{ path: '/help', title: 'help.title', search: 'help', load: () => require('./HelpScreen').HelpScreen }];
