import { settings } from '../../stores/settings';
import { trySaving } from '../../ui';

export const changeSettings = (fields) => trySaving(() => settings.merge(fields));
