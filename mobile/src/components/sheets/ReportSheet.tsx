import { zodResolver } from '@hookform/resolvers/zod';
import { limits, reportBody, type User } from '@linnet/protocol';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/forms/TextField';
import { useAccount } from '@/hooks/useAccount';
import { showToast } from '@/stores/toast';
import { ConfirmSheet } from './ConfirmSheet';

const resolver = zodResolver(reportBody.pick({ reason: true }));

interface ReportSheetProps {
  user: User;
  messageId?: string;
  onClose: () => void;
}

export function ReportSheet({ user, messageId, onClose }: ReportSheetProps): ReactElement {
  const { api } = useAccount();
  const form = useForm({ resolver, mode: 'onChange', defaultValues: { reason: '' } });

  const report = form.handleSubmit(async ({ reason }) => {
    await api.report({ uid: user.uid, messageId, reason });
    showToast('Report sent');
  });

  return (
    <ConfirmSheet
      title={messageId ? 'Report this message?' : `Report ${user.displayName}?`}
      message={`Your report goes to the people who run this service. ${user.displayName} isn't told.`}
      confirmLabel="Report"
      disabled={!form.formState.isValid}
      hasTypedText={form.formState.isDirty}
      onConfirm={report}
      onClose={onClose}
    >
      {() => (
        <TextField
          control={form.control}
          name="reason"
          label="Reason"
          placeholder="Spam, abuse, pretending to be someone…"
          limit={limits.reportReason}
          multiline
        />
      )}
    </ConfirmSheet>
  );
}
