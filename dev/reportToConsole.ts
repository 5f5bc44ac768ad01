/** Stands in for the crash reporter. */
export function reportToConsole(error: unknown, context: string): void {
  console.error(`Reported error: context=${context}`, error);
}
