export const fixedServer: string | null = window.location.origin;
