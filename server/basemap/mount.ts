import type { Api } from '../http/api';

export async function mountBasemap(_api: Api): Promise<void> {}
