/** Rejects when the browser refuses, which expo-clipboard reports as success. */
export async function copyText(text: string): Promise<boolean> {
  await navigator.clipboard.writeText(text);
  return true;
}
