import { findListByName, INBOX_NAME, isInboxName } from '@planner/core/tasks/lists/list-name';
import {
  parseQuickAdd,
  type QuickAddResult,
  type QuickAddToken,
  type QuickAddTokenKind,
} from '@planner/core/tasks/quick-add/parse-quick-add';
import type { LocalDate } from '@planner/core/time/local-date';
import { useState } from 'react';
import { useServices } from '../../../platform/use-services';
import { useToast } from '../../../ui/toast-provider';
import { useDraft } from '../../drafts/use-draft';
import { useFormatters, useLocalNow, useNowMs, useRegion } from '../../time/time-hooks';
import { useListTaskListsQuery } from '../lists/lists-api';
import { openTask } from '../open-task';
import { useCreateTaskMutation } from '../tasks-api';

export interface QuickAddDefaults {
  draftName: string;
  defaultDueDate: LocalDate | null;
  defaultListId?: string | null;
}

/** "@home" creates the list "Home". A name with a capital letter, such as "iOS", is unchanged. */
function capitalizeListName(name: string): string {
  return name === name.toLowerCase() ? name.charAt(0).toUpperCase() + name.slice(1) : name;
}

function selectTokens({ tokens }: QuickAddResult, kind: QuickAddTokenKind): QuickAddToken[] {
  return tokens.filter((token) => token.kind === kind);
}

export function useQuickAdd({ draftName, defaultDueDate, defaultListId = null }: QuickAddDefaults) {
  const draft = useDraft(draftName);
  const [ignoredTokens, setIgnoredTokens] = useState<QuickAddToken[]>([]);
  const { data: lists = [] } = useListTaskListsQuery();
  const [createTask] = useCreateTaskMutation();
  const { haptics } = useServices();
  const { locale, timeZone } = useRegion();
  const { formatRelativeDate } = useFormatters();
  const now = new Date(useNowMs());
  const localNow = useLocalNow();
  const showToast = useToast();

  function parseText(text: string, dismissedTokens: QuickAddToken[]): QuickAddResult {
    const listNames = [INBOX_NAME, ...lists.map(({ name }) => name)];
    const parsed = parseQuickAdd(text, {
      now,
      timeZone,
      localNow,
      locale,
      listNames,
      ignoredTokens: dismissedTokens,
    });
    const namesDate = parsed.tokens.some(({ kind }) => kind === 'date' || kind === 'repeat');
    // On the page of another day, a time without a date belongs to that day.
    const usesDefaultDate = !namesDate && defaultDueDate !== null && defaultDueDate !== localNow.date;
    const { listName } = parsed;
    return {
      ...parsed,
      dueDate: usesDefaultDate ? defaultDueDate : (parsed.dueDate ?? defaultDueDate),
      listName: listName === null || listNames.includes(listName) ? listName : capitalizeListName(listName),
    };
  }

  const result = parseText(draft.text, ignoredTokens);

  function namesNewList({ listName }: QuickAddResult): boolean {
    return listName !== null && !isInboxName(listName) && !findListByName(lists, listName);
  }

  /** Dismissing one unknown name can expose another, as in "ask @ana and @bo". */
  function parseWithoutNewLists(text: string, dismissedTokens: QuickAddToken[]): QuickAddResult {
    const parsed = parseText(text, dismissedTokens);
    return namesNewList(parsed)
      ? parseWithoutNewLists(text, [...dismissedTokens, ...selectTokens(parsed, 'list')])
      : parsed;
  }

  function setText(text: string): void {
    draft.setText(text);
    if (text === '') {
      setIgnoredTokens([]);
    }
  }

  async function saveTask({ tokens, ...fields }: QuickAddResult): Promise<boolean> {
    const { data: task } = await createTask({ ...fields, listId: defaultListId });
    if (task === undefined) {
      return false;
    }
    setIgnoredTokens([]);
    haptics.playSelection();
    const listSuffix = fields.listName === null ? '' : ` to ${fields.listName}`;
    const dateSuffix = task.dueDate === null ? '' : ` for ${formatRelativeDate(task.dueDate)}`;
    showToast({
      message: `Task added${listSuffix}${dateSuffix}`,
      actions: [{ label: 'Open', onPress: () => openTask(task.id) }],
    });
    return true;
  }

  return {
    text: draft.text,
    lists,
    result,
    isNewList: namesNewList(result),
    setText,
    /** Returns the words of the tokens of `kind` to the title. */
    dismissTokens: (kind: QuickAddTokenKind) =>
      setIgnoredTokens([...ignoredTokens, ...selectTokens(result, kind)]),
    submitTask: () => void draft.submitText((text) => saveTask(parseText(text, ignoredTokens))),
    /** Leaves every unknown list name in the title. */
    submitWithoutNewList: () =>
      void draft.submitText((text) => saveTask(parseWithoutNewLists(text, ignoredTokens))),
  };
}
