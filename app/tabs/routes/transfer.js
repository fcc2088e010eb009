import { TransferScreen } from '../../components/transfer';

export default [{ path: '/settings/import', title: 'transfer.title', screen: TransferScreen }];
