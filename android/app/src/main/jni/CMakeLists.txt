cmake_minimum_required(VERSION 3.13)

# React Native loads the library of this name at start-up.
project(appmodules)

include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

# Sources stay in subdirectories: a .cpp file beside this one replaces React Native's OnLoad.cpp.
target_sources(${CMAKE_PROJECT_NAME} PRIVATE scheduler/TimeZoneCache.cpp)
