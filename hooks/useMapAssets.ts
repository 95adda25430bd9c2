import { useQuery } from '@tanstack/react-query';
import { loadMapAssets } from '@/services/mapAssets';

export const useMapAssets = () => useQuery({ queryKey: ['mapAssets'], queryFn: loadMapAssets, staleTime: Infinity });
