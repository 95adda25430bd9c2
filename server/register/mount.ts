import type { Api } from '../http/api';

export async function mountRegister(_api: Api): Promise<void> {}
