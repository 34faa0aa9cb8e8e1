export type AuthRoutes = {
  SignIn: undefined;
  Password: { email: string };
  Code: { email: string };
};

export type OnboardingRoutes = {
  ShopPicker: undefined;
  CreateShop: { isFirstShop: boolean };
};
