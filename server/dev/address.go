package main

import (
	"net"
	"strconv"
)

// getReachableURL returns the URL at which a phone on the local network reaches listenAddress.
func getReachableURL(listenAddress *net.TCPAddr) string {
	host := listenAddress.IP.String()
	if listenAddress.IP.IsUnspecified() {
		host = findLocalNetworkHost()
	}
	return "http://" + net.JoinHostPort(host, strconv.Itoa(listenAddress.Port))
}

func findLocalNetworkHost() string {
	addresses, _ := net.InterfaceAddrs()
	for _, address := range addresses {
		if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
			return network.IP.String()
		}
	}
	return "localhost"
}
