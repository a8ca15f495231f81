import { t } from '../../i18n';
import type { questions } from '../../i18n/en/questions';
import { useServices } from '../services';

export type QuestionName = keyof typeof questions;

interface AskOptions {
  /** Who or what the question is about. */
  name?: string;
  /** Shows the yes in red. On unless given. */
  destructive?: boolean;
  onYes: () => void;
}

/** Asks one of the catalogue's questions before something that cannot be undone. */
export function useAsk(): (question: QuestionName, options: AskOptions) => void {
  const { dialogs } = useServices().device;

  return (question, { name = '', destructive = true, onYes }) => {
    void dialogs
      .confirm({
        title: t(`questions.${question}.title`, { name }),
        message: t(`questions.${question}.message`),
        confirmLabel: t(`questions.${question}.yes`),
        cancelLabel: t(`questions.${question}.no`),
        destructive,
      })
      .then((isYes) => isYes && onYes());
  };
}
