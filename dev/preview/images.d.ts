declare module "*.png" {
  /** In a web bundle, Metro exports an image as its address and size. */
  const image: { uri: string; width: number; height: number }
  export default image
}
