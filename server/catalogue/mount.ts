import type { Api } from '../http/api';

export async function mountCatalogue(_api: Api): Promise<void> {}
