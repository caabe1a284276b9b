/** React Native has a FileReader and Node has none. Under Node, axios also returns a "blob" reply as a string. */
export class FakeFileReader {
  result: string | null = null;
  onload: (() => void) | null = null;

  readAsDataURL(content: string) {
    this.result = `data:image/jpeg;base64,${btoa(content)}`;
    this.onload?.();
  }
}
