import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { IconRow } from '@/components/ui/IconRow';
import { Spinner } from '@/components/ui/Spinner';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

export function ExportRow(): ReactElement {
  const { api } = useAccount();
  const { sharing } = useServices();

  const { run, busy } = useAction(async () => {
    const json = JSON.stringify(await api.exportData(), null, 2);
    await sharing.saveJson(`linnet-${lightFormat(new Date(), 'yyyy-MM-dd')}.json`, json);
  });

  return (
    <IconRow
      icon="download"
      label="Export my data"
      detail="Your profile and messages, as one file"
      trailing={busy && <Spinner />}
      onPress={() => busy || run()}
    />
  );
}
