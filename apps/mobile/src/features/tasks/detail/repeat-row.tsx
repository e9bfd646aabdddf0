import type { TaskDetail } from '@planner/core/tasks/get-task-detail';
import { describeRepeatRule } from '@planner/core/tasks/recurrence/describe-repeat-rule';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { Row } from '../../../ui/row';
import { useRegion } from '../../time/time-hooks';
import { RepeatEditor } from '../repeat/repeat-editor';
import { useSetTaskRepeatMutation } from './task-detail-api';

export function RepeatRow({ task }: { task: TaskDetail }) {
  const { locale } = useRegion();
  const [setTaskRepeat] = useSetTaskRepeatMutation();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const suffix = task.repeatFrom === 'completion' ? ', from completion' : '';
  return (
    <>
      <Row
        title="Repeat"
        icon={Repeat}
        value={task.repeatRule === null ? 'Never' : describeRepeatRule(task.repeatRule, locale) + suffix}
        onPress={() => setIsEditorOpen(true)}
      />
      {isEditorOpen && (
        <RepeatEditor
          task={task}
          onSave={(repeat) => void setTaskRepeat({ id: task.id, ...repeat })}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </>
  );
}
