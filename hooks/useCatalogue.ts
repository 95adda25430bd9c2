import { useQuery } from '@tanstack/react-query';
import { fetchHealth, placeTilesUrl } from '@/repositories/catalogue';
import { useSettings } from '@/stores/settings';

const WAITING_POLL_MS = 3000;
const SETTLED_POLL_MS = 60_000;

/** What the server holds, and where its tiles are. Both follow an import. */
export function useCatalogue() {
  const filter = useSettings((settings) => settings.filter);
  const { data: health } = useQuery({
    queryKey: ['catalogue'],
    queryFn: ({ signal }) => fetchHealth(signal),
    refetchInterval: ({ state: { data, error } }) =>
      error || data?.importing || !data?.remains ? WAITING_POLL_MS : SETTLED_POLL_MS,
  });
  return { health, tilesUrl: health && placeTilesUrl(health.version, filter) };
}
