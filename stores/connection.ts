import { create } from 'zustand';

/** Whether the server answered the last time we asked. */
export const useConnection = create(() => ({ online: true }));
