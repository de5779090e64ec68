/** Props that let the space bar press a control. Phones do that for every control already. */
export const pressOnSpace = (_press: () => void): object => ({});
