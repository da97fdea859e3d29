import { zodResolver } from '@hookform/resolvers/zod';
import { groupNameSchema } from '@linnet/protocol';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import type { LocalPhoto } from '@/services/services';
import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useServices } from './useServices';

const schema = z.object({ title: groupNameSchema, photo: z.custom<LocalPhoto>().nullable() });
export type NewGroupValues = z.infer<typeof schema>;

interface NewGroup {
  control: Control<NewGroupValues>;
  create: (memberIds: string[]) => void;
  busy: boolean;
  isDirty: boolean;
}

export function useNewGroup(onCreated: (chatId: string) => void): NewGroup {
  const { api, commands } = useAccount();
  // One id for every try, so a second tap or a lost reply cannot make a second group.
  const [id] = useState(useServices().randomUuid);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { title: '', photo: null },
    mode: 'onChange',
  });

  const { run, busy } = useAction((memberIds: string[]) =>
    handleSubmit(async ({ title, photo }) => {
      const photoUrl = photo && (await api.upload(photo));
      await commands.createGroup({ id, title, memberIds, photoUrl });
      onCreated(id);
    })(),
  );

  return { control, create: run, busy, isDirty: formState.isDirty };
}
