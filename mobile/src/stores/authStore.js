import {create} from 'zustand';

/** `invitedEmail` comes from an invitation link, and prefills the sign-in form. */
export const useAuthStore = create(() => ({token: null, invitedEmail: null}));
