import { v4 } from 'uuid';

export const createId = (): string => v4();
