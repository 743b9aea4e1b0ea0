import type { JoinResult } from '../../data/sync/sync-engine';

export const UNREACHABLE_MESSAGE =
  'The server could not be reached. Check your connection and try again.';

export const JOIN_FAILURE_MESSAGES: Record<Exclude<JoinResult, 'joined'>, string> = {
  'group-unknown':
    'Nothing has been synced with this code. Let your other phone finish syncing, then try again.',
  'group-erased': 'The server’s copy for this code was erased. Turn on sync to get a new code.',
  unreachable: UNREACHABLE_MESSAGE,
};
