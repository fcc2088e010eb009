import { HelpScreen } from '../../components/help';

export default [{ path: '/help', title: 'help.title', screen: HelpScreen }];
