import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "core/i18n/use-translation";
import { useColors } from "core/theme/use-theme";
import { UpgradeHost } from "features/premium/components/UpgradeHost";
import { ErrorBoundary } from "features/recovery/components/ErrorBoundary";
import { RecoveryPage } from "features/recovery/pages/RecoveryPage";
import { useServices } from "hooks/use-services";
import { useAppDispatch, useAppSelector } from "hooks/use-store";
import { DrawerHost } from "shared/components/drawer/DrawerHost";
import { startApp } from "store/app/thunks";
import { RootStack } from "./RootStack";

export function Root() {
  const { host } = useServices();
  const { isRightToLeft } = useTranslation();
  const colors = useColors();
  const dispatch = useAppDispatch();
  const startupStatus = useAppSelector((state) => state.app.startupStatus);

  useEffect(() => host.hideSplashScreen(), [host]);

  if (startupStatus !== "ready") {
    return (
      <RecoveryPage
        problem={startupStatus === "databaseTooNew" ? "tooNew" : "database"}
        onRetry={() => dispatch(startApp())}
      />
    );
  }

  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.page }
  };
  return (
    <ErrorBoundary>
      <NavigationContainer
        theme={theme}
        direction={isRightToLeft ? "rtl" : "ltr"}
      >
        <DrawerHost>
          <RootStack />
          <UpgradeHost />
        </DrawerHost>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
