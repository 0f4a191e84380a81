export type HomeRoutes = {
  ContentDetail: { itemId: string };
};
