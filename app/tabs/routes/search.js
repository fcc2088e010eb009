import { SearchScreen } from '../../components/search';

export default [{ path: '/search', title: 'search.title', screen: SearchScreen }];
