import { newId } from '../../device/newId';
import { records } from '../../stores/records';
import { translate } from '../../ui';
import { currentShelf } from '../books';
import { currentSubjects } from '../subjects';

/** The open account as `domain/transfer/plan.js` describes it. */
export const currentAccount = () => ({
  get: records.get,
  knows: records.knows,
  list: records.list,
  subjects: currentSubjects(),
  // Indexing it reads every session, and most imports never ask.
  get shelf() {
    return currentShelf();
  },
  now: Date.now(),
  newId,
  words: {
    subject: translate('transfer.unnamedSubject'),
    library: translate('transfer.librarySubject'),
    language: translate('vocabulary.english'),
  },
});
