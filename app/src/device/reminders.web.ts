import type * as Native from './reminders';

/** A closed page cannot ring. In a browser, reminders are in the notification list and by email. */
export const CAN_REMIND = false;

export const forwardNotifications: typeof Native.forwardNotifications = () => () => {};
export const remindersAreOff: typeof Native.remindersAreOff = async () => false;
export const replaceReminders: typeof Native.replaceReminders = async () => {};
export const clearReminders: typeof Native.clearReminders = async () => {};
