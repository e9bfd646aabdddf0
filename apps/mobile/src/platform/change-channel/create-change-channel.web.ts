import { createEmitter } from '@planner/core/collections/create-emitter';
import type { ChangeChannel, ChangeMessage } from './change-channel';

export function createChangeChannel(): ChangeChannel {
  const emitter = createEmitter<ChangeMessage>();
  const broadcastChannel = new BroadcastChannel('changes');
  broadcastChannel.onmessage = ({ data }: MessageEvent<ChangeMessage>) => emitter.publish(data);
  return {
    publish(message) {
      broadcastChannel.postMessage(message);
      emitter.publish(message);
    },
    subscribe: emitter.subscribe,
  };
}
