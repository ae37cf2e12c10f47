import { TextField } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useNotify, useRefresh, useTranslate } from 'react-admin';
import { useForm } from 'react-hook-form';
import { planChangeSchema, type PlanChange } from '../../core/wire/admin';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { changePlan } from '../services/api';

export type PlanStep = 'grant' | 'end';

interface PlanDialogProps {
  learnerId: string;
  step: PlanStep;
  onClose(): void;
}

export function PlanDialog({ learnerId, step, onClose }: PlanDialogProps) {
  const t = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const { register, handleSubmit, formState } = useForm<PlanChange>({
    defaultValues: { through: step === 'end' ? null : '', note: '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (change: PlanChange) => changePlan(learnerId, change),
    onSuccess() {
      notify(`plan.${step}.done`);
      refresh();
      onClose();
    },
  });

  function fieldFor(name: keyof PlanChange) {
    const { ref, ...field } = register(name, {
      validate: value => planChangeSchema.shape[name].safeParse(value).error?.issues[0]?.message,
    });
    const problem = formState.errors[name]?.message;
    return {
      ...field,
      inputRef: ref,
      label: t(`plan.${name}`),
      error: !!problem,
      helperText: problem ?? t(`plan.hints.${name}`),
    };
  }

  return (
    <ConfirmDialog
      title={t(`plan.${step}.title`)}
      confirm={t(`plan.${step}.action`)}
      busy={isPending}
      error={error}
      onConfirm={handleSubmit(change => mutate(change))}
      onClose={onClose}
    >
      {t(`plan.${step}.lead`)}
      {step === 'grant' && (
        <TextField
          {...fieldFor('through')}
          type="date"
          slotProps={{ inputLabel: { shrink: true } }}
        />
      )}
      <TextField {...fieldFor('note')} />
    </ConfirmDialog>
  );
}
