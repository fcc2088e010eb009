import { v5 } from 'uuid';

const NAMESPACE = '6f1d0c3e-52b7-4c0a-9a55-0d7e3b8c41f2';

/** The same id on every device for the same parts, so that two devices making one thing make one record. */
export const derivedId = (...parts) => v5(JSON.stringify(parts), NAMESPACE);
