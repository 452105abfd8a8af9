export { NotFoundScreen as PaywallScreen } from "@/app/navigation/not-found-screen";
