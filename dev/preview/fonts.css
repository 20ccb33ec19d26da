@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('@expo-google-fonts/plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf');
}

@font-face {
  font-family: 'SpaceGrotesk-Bold';
  src: url('@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf');
}
