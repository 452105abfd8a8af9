export { NotFoundScreen as PrintScreen } from "@/app/navigation/not-found-screen";
