/* Each family is a PostScript name, as on the phone. */
@font-face {
  font-family: Poppins-Regular;
  font-weight: 100 900;
  src: url('../assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  font-weight: 100 900;
  src: url('../assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  font-weight: 100 900;
  src: url('../assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: Poppins-Bold;
  font-weight: 100 900;
  src: url('../assets/fonts/Poppins-Bold.ttf');
}

@font-face {
  font-family: FontAwesome6Free-Regular;
  src: url('../node_modules/@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Regular.ttf');
}

@font-face {
  font-family: FontAwesome6Free-Solid;
  src: url('../node_modules/@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}
