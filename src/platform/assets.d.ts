// Metro turns an imported database into an asset's id.

declare module '*.db' {
    const asset: number;
    export default asset;
}
