import { router } from 'expo-router';

export function openLogDose(courseId: string): void {
  router.navigate({ pathname: '/dose/new', params: { courseId } });
}
