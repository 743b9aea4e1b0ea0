import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useDatabase } from '../../data/database/hooks';
import { saveExportArchive } from '../../data/export/export-archive';
import { useServices } from '../../services/services-context';
import { ListRow } from '../../ui/ListRow';
import { useAsyncAction } from '../../ui/use-async-action';

export function ExportRow(): ReactElement {
  const database = useDatabase();
  const services = useServices();
  const { run, isRunning } = useAsyncAction(
    async () => services.sharing.shareZipFile(await saveExportArchive(database, services)),
    {
      title: 'Could not export',
      message:
        'Your records are unchanged. Check that your phone has free storage, then try again.',
    },
  );
  return (
    <ListRow
      icon={Share}
      title={isRunning ? 'Exporting…' : 'Export CSV'}
      subtitle="Every record in one ZIP file, without the images"
      onPress={run}
    />
  );
}
