import { router } from 'expo-router';

export function openTask(id: string): void {
  router.push({ pathname: '/task/[id]', params: { id } });
}
