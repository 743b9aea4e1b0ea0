import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type FieldErrors, FormProvider, useForm } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, type ScrollView, View } from 'react-native';
import { Button } from '../../ui/Button';
import { playSaveHaptic, playWarningHaptic } from '../../ui/haptics';
import { Screen } from '../../ui/layout/Screen';
import { useDiscardGuard } from '../../ui/layout/use-discard-guard';
import { Section } from '../../ui/Section';
import { useAsyncAction } from '../../ui/use-async-action';
import { ContentsCard, type ContentsCardProps } from './ContentsCard';
import { DoseCards, type DoseCardsProps } from './DoseCards';
import { ShelfLifeCard } from './ShelfLifeCard';
import { type VialFormResult, vialFormSchema, type VialFormValues } from './vial-schema';

interface VialEditorProps extends ContentsCardProps, DoseCardsProps {
  title: string;
  saveLabel: string;
  /** Read once, when the editor mounts. */
  initialValues: VialFormValues;
  /** Shown above the fields. */
  notice?: ReactNode;
  scheduleEditor: ReactNode;
  /** Renders further actions under the fields. */
  renderActions?: (disableDiscardGuard: () => void) => ReactNode;
  /** Resolves to false if nothing was saved, which keeps the form open. */
  onSave: (result: VialFormResult) => Promise<boolean>;
  onSaved: () => void;
}

interface FormSection {
  title: string;
  fieldNames: (keyof VialFormValues)[];
  content: ReactNode;
}

export function VialEditor({
  title,
  saveLabel,
  initialValues,
  notice,
  scheduleEditor,
  renderActions,
  onSave,
  onSaved,
  prefillsShelfLife,
  ...doseProps
}: VialEditorProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(vialFormSchema),
    defaultValues: initialValues,
    shouldFocusError: false,
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const sectionRefs = useRef<(View | null)[]>([]);

  const sections: FormSection[] = [
    {
      title: 'In the vial',
      fieldNames: ['compoundName', 'vialMg', 'waterMl', 'blend'],
      content: <ContentsCard prefillsShelfLife={prefillsShelfLife} />,
    },
    { title: 'Your dose', fieldNames: ['dose'], content: <DoseCards {...doseProps} /> },
    { title: 'Expiry', fieldNames: ['shelfLifeDays'], content: <ShelfLifeCard /> },
    { title: 'Schedule', fieldNames: ['schedule'], content: scheduleEditor },
  ];

  function showFirstError(errors: FieldErrors<VialFormValues>): void {
    const index = sections.findIndex(({ fieldNames }) => fieldNames.some((name) => errors[name]));
    Keyboard.dismiss();
    playWarningHaptic();
    AccessibilityInfo.announceForAccessibility('Not saved. Check the marked fields.');
    if (!contentRef.current) return;
    sectionRefs.current[index]?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y }),
    );
  }

  async function saveForm(result: VialFormResult): Promise<void> {
    if (!(await onSave(result))) return;
    disableDiscardGuard();
    playSaveHaptic();
    onSaved();
  }

  const submit = useAsyncAction(() => form.handleSubmit(saveForm, showFirstError)());

  return (
    <Screen
      title={title}
      navigation="close"
      scrollRef={scrollRef}
      footer={<Button label={saveLabel} isBusy={submit.isRunning} onPress={submit.run} />}
    >
      <FormProvider {...form}>
        <View ref={contentRef} collapsable={false} className="gap-4">
          {notice}
          {sections.map((section, index) => (
            <View
              key={section.title}
              collapsable={false}
              ref={(view) => {
                sectionRefs.current[index] = view;
              }}
            >
              <Section title={section.title}>{section.content}</Section>
            </View>
          ))}
          {renderActions?.(disableDiscardGuard)}
        </View>
      </FormProvider>
    </Screen>
  );
}
