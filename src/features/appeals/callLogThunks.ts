import { createId } from '../../shared/createId';
import { commitChanges } from '../store/commitChanges';
import type { AppThunk } from '../store/store';
import type { CallLog } from './callLog';

type CallFields = Pick<CallLog, 'callDate' | 'contactName' | 'referenceNo' | 'summary'>;

export const addCallLog = (appealId: string, fields: CallFields): AppThunk =>
  commitChanges((_state, now) => [
    {
      type: 'insert',
      table: 'callLogs',
      row: { ...fields, id: createId(), appealId, createdAt: now.toISOString() },
    },
  ]);

export const updateCallLog = (callLogId: string, fields: CallFields): AppThunk =>
  commitChanges(() => [{ type: 'update', table: 'callLogs', ids: [callLogId], fields }]);

export const deleteCallLog = (callLogId: string): AppThunk =>
  commitChanges(() => [{ type: 'delete', table: 'callLogs', ids: [callLogId] }]);
