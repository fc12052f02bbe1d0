import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import { useForegroundEffect } from '@/services/useForegroundEffect';
import { syncAndScheduleAlerts } from '@/sync/syncAndScheduleAlerts';

const QUERY_KEY = ['notificationPermission'];

/** `permission` is undefined until it has been read, and is read again on each foreground. */
export function useNotificationPermission() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => services.notifications.getPermission(),
  });
  const { mutate } = useMutation({
    mutationFn: () => services.notifications.requestPermission(),
    onSuccess(nextPermission) {
      queryClient.setQueryData(QUERY_KEY, nextPermission);
      if (nextPermission === 'granted') void syncAndScheduleAlerts(services);
    },
  });

  useForegroundEffect(() => void refetch());

  return { permission, requestPermission: () => mutate() };
}
