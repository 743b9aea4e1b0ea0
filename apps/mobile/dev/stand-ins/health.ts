import type { WeightEntry } from '@drawline/core/records';
import type { EpochMs } from '@drawline/core/time';
import type { Health, HealthAccess } from '../../src/services/health';
import type { StateStore } from './state-store';

export interface HealthStandInState {
  healthAccess: HealthAccess;
  /** `entryId` is set on the samples that this app wrote. */
  healthSamples: { at: EpochMs; kg: number; entryId?: string }[];
}

export const DEFAULT_HEALTH_STATE: HealthStandInState = {
  healthAccess: 'granted',
  healthSamples: [],
};

export function createHealthStandIn({
  getState,
  setState,
}: StateStore<HealthStandInState>): Health {
  function getAccess(): Promise<HealthAccess> {
    return Promise.resolve(getState().healthAccess);
  }

  function addWeights(entries: WeightEntry[]): Promise<void> {
    const addedSamples = entries.map(({ id, at, kg }) => ({ at, kg, entryId: id }));
    setState({ healthSamples: [...getState().healthSamples, ...addedSamples] });
    return Promise.resolve();
  }

  function deleteWeights(entryIds: string[]): Promise<void> {
    const healthSamples = getState().healthSamples.filter(
      ({ entryId }) => entryId === undefined || !entryIds.includes(entryId),
    );
    setState({ healthSamples });
    return Promise.resolve();
  }

  return {
    storeName: 'Health',
    canReadFullHistory: true,
    getAccess,
    requestAccess: getAccess,
    readWeights: (from, until) =>
      Promise.resolve(
        getState()
          .healthSamples.filter(({ at }) => at >= from && at <= until)
          .map(({ at, kg, entryId }) => ({ at, kg, isOwn: entryId !== undefined })),
      ),
    addWeights,
    async updateWeights(entries) {
      await deleteWeights(entries.map(({ id }) => id));
      await addWeights(entries);
    },
    deleteWeights,
  };
}
